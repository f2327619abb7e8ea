// Setup's third page: every alert level, to hear and feel before relying on it.
import { SETUP_WORDS } from '@forefeel/shared';

import { LevelDemo } from '../../components/LevelDemo';
import { Paragraph } from '../../components/Paragraph';
import { useAlertDemo } from '../../hooks/useAlertDemo';
import { usePageNarration } from './usePageNarration';

export function LevelsPage() {
  const demo = useAlertDemo(usePageNarration('levels'));
  return (
    <>
      <Paragraph>{SETUP_WORDS.levels}</Paragraph>
      <LevelDemo demo={demo} />
    </>
  );
}
