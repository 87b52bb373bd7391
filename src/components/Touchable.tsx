import type { ComponentProps, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';

type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, 'children'> &
  Readonly<{ children: ReactNode }>;

/** The base of every control: a button that shows the platform's press feedback within its corners. */
export function Touchable({ children, ...props }: TouchableProps): ReactNode {
  return (
    <TouchableRipple role="button" borderless {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
