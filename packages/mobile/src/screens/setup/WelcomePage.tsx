// Setup's first page: why the camera is needed, and whether it is allowed.
import { SETUP_WORDS } from '@forefeel/shared';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Notice } from '../../components/Notice';
import { RowContent } from '../../components/RowContent';
import { useCore } from '../../context/CoreContext';
import { useCameraButton } from '../../hooks/useCameraButton';
import { useObservable } from '../../hooks/useObservable';
import { useWhileShown } from '../../hooks/useWhileShown';
import { BrandPanel } from './BrandPanel';
import { usePageNarration } from './usePageNarration';

export function WelcomePage() {
  const permission = useObservable(useCore().access.permission);
  const cameraButton = useCameraButton();
  useWhileShown(usePageNarration('welcome'));
  return (
    <>
      {permission === 'denied' && cameraButton ? (
        <>
          <Notice>{SETUP_WORDS.cameraRefused}</Notice>
          <Button tone="tinted" {...cameraButton} />
        </>
      ) : (
        <BrandPanel />
      )}
      <Card>
        <RowContent
          detail={SETUP_WORDS.cameraReason}
          leading={<IconBadge name="camera" />}
        />
        <RowContent
          detail={SETUP_WORDS.privacy}
          leading={<IconBadge name="lock" />}
        />
        {permission === 'granted' && (
          <RowContent
            label={SETUP_WORDS.cameraAllowed}
            leading={<IconBadge name="check" tone="primary" />}
          />
        )}
      </Card>
    </>
  );
}
