import { getProjectSuccession, type Project } from '@couplet/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Lock from 'lucide-react-native/icons/lock';
import Music from 'lucide-react-native/icons/music';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { getWriter, ProjectCover } from '@/features/project';
import { useSession } from '@/lib/session';

import { SettingsSection } from './SettingsSection';

export function DeletionConsequences({
  projects,
}: {
  projects: Project[];
}): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAccount' });
  const { uid } = useSession();
  const successions = projects.map((project) => ({
    project,
    ...getProjectSuccession(project, uid),
  }));
  const transfers = successions.filter((succession) => succession.kind === 'transfer');
  const purgeCount = successions.filter(({ kind }) => kind === 'purge').length;

  return (
    <>
      {transfers.length > 0 && (
        <SettingsSection title={t('transfers')}>
          {transfers.map(({ project, successorId }) => (
            <ListRow
              key={project.id}
              leading={<ProjectCover projectId={project.id} size={40} />}
              title={project.title}
              subtitle={t('passesTo', {
                name: getWriter(project, successorId).displayName,
              })}
            />
          ))}
        </SettingsSection>
      )}
      <SettingsSection title={t('deleted')}>
        {purgeCount > 0 && (
          <ListRow icon={Music} title={t('soloSongs', { count: purgeCount })} />
        )}
        <ListRow icon={CircleUserRound} title={t('profile')} />
        <ListRow icon={Lock} title={t('privateData')} />
      </SettingsSection>
      <SettingsSection title={t('kept')}>
        <ListRow icon={PenLine} title={t('lines')} subtitle={t('linesDetail')} />
        <ListRow
          icon={BadgeCheck}
          title={t('agreements')}
          subtitle={t('agreementsDetail')}
        />
      </SettingsSection>
    </>
  );
}
