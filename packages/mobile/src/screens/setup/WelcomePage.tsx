// Setup's first page: why the camera is needed, and whether it is allowed.
import {
  CAMERA_BUTTON_LABELS,
  cameraRefused,
  narrateSetupPage,
  SETUP_WORDS,
} from '@forefeel/shared';
import { useCallback, useState } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Notice } from '../../components/Notice';
import { RowContent } from '../../components/RowContent';
import { useCore } from '../../context/CoreContext';
import { useObservable } from '../../hooks/useObservable';
import { useWhileShown } from '../../hooks/useWhileShown';
import { BrandPanel } from './BrandPanel';

export function WelcomePage() {
  const core = useCore();
  const permission = useObservable(core.access.permission);
  const [asked, setAsked] = useState(permission !== 'unasked');
  useWhileShown(
    useCallback(
      scope =>
        void narrateSetupPage('welcome', core, scope).then(() =>
          setAsked(true),
        ),
      [core],
    ),
  );
  return (
    <>
      {asked && permission !== 'granted' ? (
        <>
          <Notice>{cameraRefused(permission)}</Notice>
          <Button
            tone="tinted"
            label={CAMERA_BUTTON_LABELS[permission]}
            onPress={() => core.access.obtain()}
          />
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
