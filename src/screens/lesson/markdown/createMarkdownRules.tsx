import { ScrollView, Text, View, type ViewProps } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';
import { Typography, type TypographyProps } from '../../../components/Typography';
import { parseTextUrl } from '../../../domain/links';
import { MarkdownBlocks } from './MarkdownBlocks';
import { MarkdownCell } from './MarkdownCell';
import { MarkdownImage } from './MarkdownImage';
import {
  getCellAlignment,
  getColumnWidths,
  getListMarker,
  getNodeText,
  hasAncestor,
} from './markdownNodes';
import type { MarkdownStyles } from './useMarkdownStyles';

interface MarkdownRuleOptions {
  lessonId: string;
  styles: MarkdownStyles;
  openUrl: (url: string) => void;
}

const BOLD_NODE_PATTERN = /^(strong|th|heading\d)$/;

const getTextProps = (parent: ASTNode | undefined, styles: MarkdownStyles): TypographyProps => {
  switch (parent?.type) {
    case 'heading1':
    case 'heading2':
      return { role: 'heading', variant: 'title' };
    case 'heading3':
      return { role: 'heading', variant: 'section' };
    case 'heading4':
    case 'heading5':
    case 'heading6':
      return { role: 'heading', variant: 'cardTitle' };
    case 'th':
      return {
        variant: 'secondary',
        weight: 'semibold',
        color: 'text',
        align: getCellAlignment(parent),
      };
    case 'td':
      return { variant: 'secondary', align: getCellAlignment(parent) };
    default:
      return { style: styles.prose };
  }
};

const createViewRule = (viewProps: ViewProps): RenderFunction =>
  function renderView(node, children) {
    return (
      <View key={node.key} {...viewProps}>
        {children}
      </View>
    );
  };

/** Replaces the library's rules, so that all text is `Typography` and follows the theme. */
export const createMarkdownRules = ({
  lessonId,
  styles,
  openUrl,
}: MarkdownRuleOptions): RenderRules => {
  const renderHeading = createViewRule({ style: styles.heading });
  const renderList = createViewRule({ role: 'list', style: styles.list });

  const getLinkHandler = (node: ASTNode): (() => void) | undefined => {
    const url = parseTextUrl(node.attributes.href ?? '');
    return url ? () => openUrl(url) : undefined;
  };

  const renderCode: RenderFunction = node => (
    <ScrollView key={node.key} horizontal tabIndex={0} style={styles.codeBlock}>
      <Typography variant="secondary" color="text" selectable style={styles.code}>
        {node.content.trimEnd()}
      </Typography>
    </ScrollView>
  );

  const renderCell: RenderFunction = (node, children, [, , table]) => (
    <MarkdownCell
      key={node.key}
      role={node.type === 'th' ? 'columnheader' : 'cell'}
      width={(table && getColumnWidths(table)[node.index]) ?? 0}
      style={styles.tableCell}
    >
      {children}
    </MarkdownCell>
  );

  return {
    body: (_node, children) => <MarkdownBlocks blocks={children} />,
    paragraph: createViewRule({ style: styles.paragraph }),
    blockquote: createViewRule({ style: styles.quote }),
    hr: createViewRule({ role: 'separator', style: styles.rule }),
    heading1: renderHeading,
    heading2: renderHeading,
    heading3: renderHeading,
    heading4: renderHeading,
    heading5: renderHeading,
    heading6: renderHeading,
    bullet_list: renderList,
    ordered_list: renderList,
    list_item: (node, children, ancestors) => (
      <View key={node.key} role="listitem" style={styles.listItem}>
        <Typography weight="semibold" color="primary" isTabular style={styles.listMarker}>
          {getListMarker(node, ancestors)}
        </Typography>
        <View style={styles.listContent}>{children}</View>
      </View>
    ),
    code_block: renderCode,
    fence: renderCode,

    table: (node, children) => (
      <ScrollView
        key={node.key}
        horizontal
        persistentScrollbar
        role="table"
        tabIndex={0}
        style={styles.table}
        contentContainerStyle={styles.tableContent}
      >
        {children}
      </ScrollView>
    ),
    thead: createViewRule({ style: styles.tableHead }),
    tbody: createViewRule({}),
    tr: (node, children, [section]) => (
      <View
        key={node.key}
        role="row"
        style={[styles.tableRow, section?.type === 'tbody' && styles.tableBodyRow]}
      >
        {children}
      </View>
    ),
    th: renderCell,
    td: renderCell,

    image: node => (
      <MarkdownImage
        key={node.key}
        lessonId={lessonId}
        url={node.attributes.src}
        description={node.attributes.alt}
        onPress={getLinkHandler(node)}
      />
    ),

    // The group is blank in an empty table cell, and beside an image inside emphasis or a link.
    textgroup: (node, children, [parent]) =>
      getNodeText(node).trim() === '' ? null : (
        <Typography key={node.key} {...getTextProps(parent, styles)}>
          {children}
        </Typography>
      ),
    inline: () => null,
    text: node => node.content,
    softbreak: () => '\n',
    strong: (node, children, ancestors) => (
      <Text
        key={node.key}
        style={[
          styles.bold,
          hasAncestor(ancestors, /^em$/) && styles.boldItalic,
          hasAncestor(ancestors, /^link$/) && styles.linkEmphasis,
        ]}
      >
        {children}
      </Text>
    ),
    em: (node, children, ancestors) => (
      <Text
        key={node.key}
        style={hasAncestor(ancestors, BOLD_NODE_PATTERN) ? styles.boldItalic : styles.italic}
      >
        {children}
      </Text>
    ),
    s: (node, children) => (
      <Text key={node.key} style={styles.strikethrough}>
        {children}
      </Text>
    ),
    code_inline: node => (
      <Text key={node.key} style={styles.inlineCode}>
        {node.content}
      </Text>
    ),
    link: (node, children) => {
      const openLink = getLinkHandler(node);
      if (!openLink || node.children.length === 0) return <Text key={node.key}>{children}</Text>;
      return (
        <Text key={node.key} role="link" onPress={openLink} style={styles.link}>
          {children}
        </Text>
      );
    },
  };
};
