import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { ResponsiveColumns } from '../../components/layout/ResponsiveColumns';
import { sizes } from '../../theme';

interface Props {
  tvPanel: ReactNode;
  audioCards: ReactNode;
  /** The keypad. */
  children: ReactNode;
}

/** The keypad is between the cards on a phone, and beside them on a tablet. */
export function RemoteLayout({ tvPanel, audioCards, children }: Props) {
  const hasTwoColumns = useWindowDimensions().width >= sizes.twoColumnMinWidth;
  return (
    <ResponsiveColumns>
      <>
        {tvPanel}
        {hasTwoColumns && audioCards}
      </>
      <>
        {children}
        {!hasTwoColumns && audioCards}
      </>
    </ResponsiveColumns>
  );
}
