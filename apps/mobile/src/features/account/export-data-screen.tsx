import { MINUTE_MS, SIGNED_URL_LIFETIME_MS } from '@overlap/domain';
import Clock from 'lucide-react-native/icons/clock';
import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button.tsx';
import { ExplanationCard, type Explanation } from '../../ui/explanation-card.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useDownloadExport } from './use-download-export.ts';

const EXPLANATIONS: Explanation[] = [
  {
    icon: FileText,
    title: "Everything that's yours",
    description:
      'One JSON file holds your profile, photos, likes, sent messages, dates, journal, settings and account history.',
  },
  {
    icon: Users,
    title: 'Other people stay private',
    description: 'It leaves out their messages and answers, and who liked or reported you.',
  },
  {
    icon: Clock,
    title: 'Opens in your browser',
    description: `The link works for ${SIGNED_URL_LIFETIME_MS / MINUTE_MS} minutes. Don't share it.`,
  },
];

export function ExportDataScreen(): ReactElement {
  const downloadExport = useDownloadExport();
  return (
    <Screen
      footer={
        <Button
          label="Download"
          icon={Download}
          isLoading={downloadExport.isPending}
          onPress={downloadExport.mutate}
        />
      }
    >
      <ExplanationCard explanations={EXPLANATIONS} />
      <Notice
        color="primary"
        message="App lock doesn't protect the file. Anyone who opens your downloads can read it, and the link stays in your browser's history."
      />
    </Screen>
  );
}
