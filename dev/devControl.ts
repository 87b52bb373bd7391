import type { KeyValueStore } from '../src/storage/keyValueStore';

/** A group of buttons in the dev panel. `?name=option` in the launch URL selects an option too. */
export type DevControl = Readonly<{
  name: string;
  options: readonly string[];
  /** Absent when the options are actions, not states. */
  getSelectedOption?(): string;
  selectOption(option: string): void;
}>;

/** A group of services, with the controls that set their fakes. */
export type DevServices<Services> = Readonly<{
  services: Services;
  controls: readonly DevControl[];
}>;

function parseOption<Option extends string>(
  name: string,
  options: readonly Option[],
  value: string,
): Option {
  const option = options.find((candidate) => candidate === value);
  if (option === undefined)
    throw new Error(`${name} must be one of ${options.join(', ')}, got ${value}`);
  return option;
}

export function createActionControl(
  name: string,
  actions: Readonly<Record<string, () => void>>,
): DevControl {
  const options = Object.keys(actions);
  return { name, options, selectOption: (value) => actions[parseOption(name, options, value)]?.() };
}

/** Creates a control whose option outlives a relaunch. Calls `onSelect` at once with that option. */
export function createStateControl<Option extends string>(
  storage: KeyValueStore,
  name: string,
  options: readonly [Option, ...Option[]],
  onSelect: (option: Option) => void,
): DevControl {
  const getSelectedOption = (): string => storage.getString(name) ?? options[0];

  function selectOption(value: string): void {
    const option = parseOption(name, options, value);
    storage.set(name, option);
    onSelect(option);
  }

  selectOption(getSelectedOption());
  return { name, options, getSelectedOption, selectOption };
}
