import type { ProfileChapter } from '@overlap/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Column } from '../../../ui/layout.tsx';
import { QueryContent } from '../../../ui/query-content.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import type { OwnProfile } from '../use-own-profile.ts';
import { CHAPTER_HEADINGS } from './chapter-headings.ts';

export interface ChapterProps {
  chapter: ProfileChapter;
  profile: OwnProfile;
  /** True in Edit profile, false in onboarding. */
  isEditing: boolean;
  header?: ReactNode;
  onSaved: () => void;
}

export function ChapterIntroduction({ chapter }: Pick<ChapterProps, 'chapter'>): ReactElement {
  const { title, instruction } = CHAPTER_HEADINGS[chapter];
  return (
    <Column gap={4}>
      <Text variant="title">{title}</Text>
      <Text variant="small" color="textMuted">
        {instruction}
      </Text>
    </Column>
  );
}

interface ChapterLoaderProps<Data> {
  query: UseQueryResult<Data>;
  header: ReactNode;
  /** Renders a whole screen. */
  children: (data: Data) => ReactNode;
}

/** Keeps `header` on screen while `query` loads or has failed, so that sign-out stays reachable. */
export function ChapterLoader<Data>({
  query,
  header,
  children,
}: ChapterLoaderProps<Data>): ReactNode {
  const content = <QueryContent query={query}>{children}</QueryContent>;
  return query.data === undefined ? <Screen header={header}>{content}</Screen> : content;
}
