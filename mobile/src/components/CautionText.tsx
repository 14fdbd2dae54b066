import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors } from '../theme';
import { AppText } from './AppText';

interface Props {
  message: string | null;
}

/** An error message beside the control that caused it. Renders nothing without `message`. */
export function CautionText({ message }: Props) {
  useAnnouncement(message);
  if (message === null) return null;
  return (
    <AppText role="alert" variant="secondary" color={colors.caution}>
      {message}
    </AppText>
  );
}
