import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import type { CourseModule } from '../../domain/course';
import { SPACING } from '../../theme/spacing';
import { ModuleDownloadAction } from './ModuleDownloadAction';

interface ModuleFooterRowProps {
  module: CourseModule;
}

/** The bottom of an expanded module's card. */
export const ModuleFooterRow = memo(function ModuleFooterRow({
  module,
}: ModuleFooterRowProps): ReactElement {
  return (
    <Card isPadded={false} style={styles.footer}>
      <ModuleDownloadAction
        moduleId={module.id}
        lessonIds={module.lessons.map(lesson => lesson.id)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  footer: {
    minHeight: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
});
