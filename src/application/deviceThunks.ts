import { millisecondsInMinute } from 'date-fns/constants';

import { foregroundChanged, networkChanged, timeChanged } from './deviceSlice';
import type { Unsubscribe } from './services/device';
import type { AppThunk } from './store';

export function refreshTime(): AppThunk {
  return (dispatch, _getState, { clock }) => {
    dispatch(timeChanged(clock.now()));
  };
}

/** Keeps the time, foreground and network state current. */
export function watchDevice(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { clock, foregroundMonitor, networkMonitor }) => {
    let timer: ReturnType<typeof setTimeout>;

    // Each tick falls on a whole minute, so one of them falls on local midnight.
    function scheduleTick(): void {
      timer = setTimeout(
        () => {
          dispatch(refreshTime());
          scheduleTick();
        },
        millisecondsInMinute - (clock.now() % millisecondsInMinute),
      );
    }

    scheduleTick();
    const unsubscribeForeground = foregroundMonitor.subscribe((foreground) => {
      dispatch(refreshTime());
      dispatch(foregroundChanged(foreground));
    });
    const unsubscribeNetwork = networkMonitor.subscribe((online) =>
      dispatch(networkChanged(online)),
    );

    return () => {
      clearTimeout(timer);
      unsubscribeForeground();
      unsubscribeNetwork();
    };
  };
}
