// Setup's last page: how to hold the phone, and what the radar can miss.
import { WALKING_ADVICE } from '@forefeel/shared';

import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { RowContent } from '../../components/RowContent';
import { useWhileShown } from '../../hooks/useWhileShown';
import { HoldingPicture } from './HoldingPicture';
import { usePageNarration } from './usePageNarration';

export function SafetyPage() {
  useWhileShown(usePageNarration('safety'));
  return (
    <>
      <Card>
        <HoldingPicture />
        <RowContent detail={WALKING_ADVICE.hold} />
        <RowContent detail={WALKING_ADVICE.pace} />
      </Card>
      <Notice>{WALKING_ADVICE.limits}</Notice>
    </>
  );
}
