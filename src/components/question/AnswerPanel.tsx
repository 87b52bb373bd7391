import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { Row } from '../Row';
import { Footer } from '../Screen';

const MAX_HEIGHT_FRACTION = 0.52;

/** `choices` scrolls when the panel is full. `children` is the row of buttons below it. */
type AnswerPanelProps = Readonly<{ choices?: ReactNode; children: ReactNode }>;

/** The footer that pins the choices. Its height is limited, so that the stem stays reachable. */
export function AnswerPanel({ choices, children }: AnswerPanelProps): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <Footer style={{ maxHeight: height * MAX_HEIGHT_FRACTION }}>
      {choices && (
        <ScrollView alwaysBounceVertical={false} persistentScrollbar>
          {choices}
        </ScrollView>
      )}
      <Row>{children}</Row>
    </Footer>
  );
}
