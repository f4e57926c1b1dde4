import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Attachment } from '../../domain/documents/attachment';
import type { DocumentDraft } from '../../domain/documents/document-draft';
import { formatByteCount } from '../../domain/text/format-quantity';
import { Button, IconButton } from '../../shared/components/button';
import { EmptyState } from '../../shared/components/empty-state';
import { IconCircle } from '../../shared/components/icon';
import type { IconName } from '../../shared/components/icon-symbols';
import { Text } from '../../shared/components/text';
import { useNativeViews } from '../../shared/native-views';
import { Overlay } from '../../shared/overlays/overlay';
import { PAGE_GUTTER, TRANSITION_DURATION_MS, spacing } from '../../shared/theme/metrics';
import { createStyleHook, useTheme } from '../../shared/theme/theme';
import { formatAttachmentType } from './format-document';
import { type FileProblem, useAttachmentFile } from './use-attachment-file';
import { ZoomableImage } from './zoomable-image';

const BAR_MAX_FONT_SCALE = 1.25;

const PROBLEM_STATES: Record<FileProblem, { icon: IconName; title: string; message: string }> = {
  missing: {
    icon: 'search',
    title: 'This file is missing',
    message: 'It’s no longer on this phone. Remove it and attach it again.',
  },
  damaged: {
    icon: 'warning',
    title: 'This file can’t be opened',
    message: 'It may be damaged. Remove it and attach a new copy.',
  },
  'password-protected': {
    icon: 'lock',
    title: 'This PDF has a password',
    message: 'Daymark keeps it but can’t show it. To view it here, attach a copy without the password.',
  },
};

interface AttachmentViewerProps {
  draft: DocumentDraft;
  attachments: readonly Attachment[];
  /** The one of `attachments` that is shown. */
  attachment: Attachment;
  onSelect: (attachment: Attachment) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** A full-screen overlay. A native modal would be drawn above the lock screen and the task switcher cover. */
export function AttachmentViewer({
  draft,
  attachments,
  attachment,
  onSelect,
  onRemove,
  onClose,
}: AttachmentViewerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const index = attachments.findIndex(({ id }) => id === attachment.id);

  function renderStepButton(icon: IconName, label: string, target: Attachment | undefined): ReactElement {
    return <IconButton icon={icon} label={label} isDisabled={!target} onPress={() => target && onSelect(target)} />;
  }

  return (
    <Overlay onClose={onClose}>
      <Animated.View
        role="dialog"
        aria-label="Attachment"
        aria-modal
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <View style={styles.bar}>
          <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
          <Text
            role="heading"
            variant="itemTitle"
            align="center"
            maxFontScale={BAR_MAX_FONT_SCALE}
            style={styles.title}
          >
            {formatAttachmentType(attachment)} · {formatByteCount(attachment.sizeBytes)}
          </Text>
          <IconButton icon="trash" label="Remove attachment" variant="plain" color="danger" onPress={onRemove} />
        </View>
        <View style={styles.content}>
          <AttachmentContent key={attachment.id} draft={draft} attachment={attachment} onRemove={onRemove} />
        </View>
        {attachments.length > 1 && (
          <View style={[styles.bar, styles.pager]}>
            {renderStepButton('chevronLeft', 'Previous attachment', attachments[index - 1])}
            <Text aria-live="polite" variant="numeric" color="textSecondary" maxFontScale={BAR_MAX_FONT_SCALE}>
              {index + 1} of {attachments.length}
            </Text>
            {renderStepButton('chevronRight', 'Next attachment', attachments[index + 1])}
          </View>
        )}
      </Animated.View>
    </Overlay>
  );
}

function AttachmentContent({
  draft,
  attachment,
  onRemove,
}: Pick<AttachmentViewerProps, 'draft' | 'attachment' | 'onRemove'>): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const { PdfViewer } = useNativeViews();
  const { uri, problem, reportProblem } = useAttachmentFile(draft, attachment);

  if (problem) {
    const { icon, title, message } = PROBLEM_STATES[problem];
    return (
      <ScrollView contentContainerStyle={styles.problem}>
        <EmptyState illustration={<IconCircle name={icon} tone="warning" size={64} />} title={title} message={message}>
          {problem !== 'password-protected' && (
            <Button label="Remove it" variant="dangerSecondary" onPress={onRemove} />
          )}
        </EmptyState>
      </ScrollView>
    );
  }
  if (uri === null) return null;
  if (attachment.mimeType === 'application/pdf') {
    return <PdfViewer uri={uri} backgroundColor={colors.surfaceMuted} onError={reportProblem} />;
  }
  return <ZoomableImage uri={uri} label="Attached photo" onError={() => reportProblem('damaged')} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.background },
  bar: { height: 56, paddingHorizontal: spacing.xs, flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  pager: { height: 68, justifyContent: 'center', gap: spacing.xxl },
  content: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  problem: { flexGrow: 1, padding: PAGE_GUTTER, justifyContent: 'center' },
}));
