import { memo, type ReactElement, useMemo } from 'react';
import Markdown from 'react-native-markdown-display';
import { useOpenUrl } from '../../../components/useOpenUrl';
import { getLessonParser } from '../../../domain/lessonMarkdown';
import { createMarkdownRules } from './createMarkdownRules';
import { useMarkdownStyles } from './useMarkdownStyles';

interface LessonMarkdownProps {
  lessonId: string;
  markdown: string;
}

export const LessonMarkdown = memo(function LessonMarkdown({
  lessonId,
  markdown,
}: LessonMarkdownProps): ReactElement {
  const styles = useMarkdownStyles();
  const openUrl = useOpenUrl();
  const rules = useMemo(
    () => createMarkdownRules({ lessonId, styles, openUrl }),
    [lessonId, styles, openUrl]
  );

  return (
    <Markdown markdownit={getLessonParser()} rules={rules}>
      {markdown}
    </Markdown>
  );
});
