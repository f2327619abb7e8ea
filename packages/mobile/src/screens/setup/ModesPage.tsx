// Setup's second page: what the three modes do.
import {
  howToChangeMode,
  MODE_NAMES,
  MODE_SUMMARIES,
  MODES,
} from '@forefeel/shared';

import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { Paragraph } from '../../components/Paragraph';
import { RowContent } from '../../components/RowContent';
import { useCore } from '../../context/CoreContext';
import { useObservable } from '../../hooks/useObservable';
import { useWhileShown } from '../../hooks/useWhileShown';
import { usePageNarration } from './usePageNarration';

export function ModesPage() {
  const screenReaderOn = useObservable(useCore().services.screenReader.enabled);
  useWhileShown(usePageNarration('modes'));
  return (
    <>
      <Card>
        {MODES.map(mode => (
          <RowContent
            key={mode}
            label={MODE_NAMES[mode]}
            detail={MODE_SUMMARIES[mode]}
            leading={<IconBadge name={mode} tone="primary" size={72} />}
          />
        ))}
      </Card>
      <Paragraph>{howToChangeMode(screenReaderOn)}</Paragraph>
    </>
  );
}
