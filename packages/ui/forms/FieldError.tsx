import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Caption } from '../content/Caption';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useEffect(() => {
    // The alert role alone is not announced on either phone.
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Caption role="alert" tone="error" className="px-3">
      {message}
    </Caption>
  );
}
