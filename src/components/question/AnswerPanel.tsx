import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { Footer } from '../Footer';
import { Row } from '../Row';

const MAX_HEIGHT_FRACTION = 0.55;
/** Four choices of up to two lines and the buttons, which a short screen must still show without scrolling. */
const COMPACT_HEIGHT = spacing.md + 4 * (sizes.option + spacing.sm) + sizes.button;

/**
 * `children` is the row of buttons below `choices`. Keep them mounted from one question to the next,
 * so that a button keeps the screen reader's focus and ends its press feedback.
 */
type AnswerPanelProps = Readonly<{ choices: ReactNode; children: ReactNode }>;

/** The footer that pins the choices. Its height is limited, so that the stem stays reachable. */
export function AnswerPanel({ choices, children }: AnswerPanelProps): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <Footer style={{ maxHeight: Math.max(height * MAX_HEIGHT_FRACTION, COMPACT_HEIGHT) }}>
      {choices}
      <Row>{children}</Row>
    </Footer>
  );
}
