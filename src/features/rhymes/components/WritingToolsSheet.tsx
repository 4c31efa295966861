import BookA from 'lucide-react-native/icons/book-a';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, Sheet, SwitchRow, type SheetControlProps } from '@/components/ui';
import { useSession } from '@/lib/session';

import { updateToolSettings, useToolSetting } from '../stores/toolSettings';

export function WritingToolsSheet(props: SheetControlProps): ReactElement {
  const { t } = useTranslation('rhymes', { keyPrefix: 'settings' });
  const session = useSession();
  return (
    <Sheet title={t('title')} subtitle={t('subtitle')} isHeaderCompact {...props}>
      <ListGroup>
        <SwitchRow
          icon={Hash}
          title={t('syllables')}
          subtitle={t('syllablesHint')}
          value={useToolSetting('showsSyllableCounts')}
          onValueChange={(showsSyllableCounts) =>
            updateToolSettings(session, { showsSyllableCounts })
          }
        />
        <SwitchRow
          icon={BookA}
          title={t('rhymes')}
          subtitle={t('rhymesHint')}
          value={useToolSetting('showsRhymes')}
          onValueChange={(showsRhymes) => updateToolSettings(session, { showsRhymes })}
        />
      </ListGroup>
    </Sheet>
  );
}
