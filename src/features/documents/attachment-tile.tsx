import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Attachment } from '../../domain/documents/attachment';
import type { DocumentDraft } from '../../domain/documents/document-draft';
import { formatByteCount } from '../../domain/text/format-quantity';
import { Icon } from '../../shared/components/icon';
import { Text } from '../../shared/components/text';
import { Touchable } from '../../shared/components/touchable';
import { MIN_TARGET_SIZE, radius, spacing } from '../../shared/theme/metrics';
import { createStyleHook, useTheme } from '../../shared/theme/theme';
import { formatAttachmentType } from './format-document';
import { PrivateImage } from './private-image';
import { useAttachmentFile } from './use-attachment-file';

interface AttachmentTileProps {
  draft: DocumentDraft;
  attachment: Attachment;
  /** Starts at 1. */
  ordinal: number;
  isDisabled: boolean;
  onOpen: () => void;
  onRemove: () => void;
}

export function AttachmentTile({
  draft,
  attachment,
  ordinal,
  isDisabled,
  onOpen,
  onRemove,
}: AttachmentTileProps): ReactElement {
  const styles = useStyles();
  const { uri, problem, reportProblem } = useAttachmentFile(draft, attachment);
  const isPdf = attachment.mimeType === 'application/pdf';
  const type = formatAttachmentType(attachment);
  const detail = problem ?? formatByteCount(attachment.sizeBytes);

  function renderContent(): ReactElement | null {
    if (isPdf || problem) {
      return (
        <>
          <Icon name={problem ? 'warning' : 'pdf'} size={24} color={problem ? 'warningText' : 'primary'} />
          <Text variant="caption" color="textSecondary" align="center" maxFontScale={1.5}>
            {problem ? `${type} ${detail}` : `${type} · ${detail}`}
          </Text>
        </>
      );
    }
    if (uri === null) return null;
    return <PrivateImage uri={uri} label="" onError={() => reportProblem('damaged')} style={StyleSheet.absoluteFill} />;
  }

  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={`Open attachment ${ordinal}, ${type}, ${detail}`}
        disabled={isDisabled}
        onPress={() => onOpen()}
        style={styles.tile}
      >
        {renderContent()}
      </Touchable>
      <Touchable
        aria-label={`Remove attachment ${ordinal}`}
        disabled={isDisabled}
        onPress={() => onRemove()}
        style={styles.removeButton}
      >
        <View style={styles.removeCircle}>
          <Icon name="close" size={14} />
        </View>
      </Touchable>
    </View>
  );
}

interface AddAttachmentTileProps {
  isBusy: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function AddAttachmentTile({ isBusy, isDisabled, onPress }: AddAttachmentTileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={isBusy ? undefined : 'Add attachment'}
        aria-busy={isBusy}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={[styles.tile, styles.addTile]}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name="add" size={24} color="primary" />
        )}
        <Text variant="caption" color="textSecondary" maxFontScale={1.5}>
          {isBusy ? 'Adding…' : 'Add'}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, isLargeText }) => ({
  cell: { width: isLargeText ? '50%' : '33.33%', padding: spacing.xs },
  tile: {
    height: isLargeText ? 136 : 100,
    padding: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  addTile: { borderStyle: 'dashed', borderColor: colors.controlBorder, backgroundColor: 'transparent' },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    padding: spacing.sm,
    alignItems: 'flex-end',
  },
  removeCircle: { padding: 5, borderRadius: radius.pill, backgroundColor: colors.surfaceMuted },
}));
