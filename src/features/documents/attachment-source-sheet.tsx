import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useApplication } from '../../application/application';
import type { AttachmentSource } from '../../application/documents/attachments';
import { openSystemSettings } from '../../application/reminders/notification-permission';
import { MAX_ATTACHMENT_SIZE_BYTES } from '../../domain/documents/attachment';
import { formatByteCount } from '../../domain/text/format-quantity';
import type { IconName } from '../../shared/components/icon-symbols';
import { ListRow } from '../../shared/components/list-row';
import { Notice } from '../../shared/components/notice';
import { Text } from '../../shared/components/text';
import { useAsyncAction } from '../../shared/hooks/use-async-action';
import { Sheet } from '../../shared/overlays/sheet';
import { SYSTEM_SETTINGS_ERROR } from '../reminders/use-permission-action';

const SOURCE_ROWS: { source: AttachmentSource; title: string; icon: IconName }[] = [
  { source: 'camera', title: 'Take a photo', icon: 'camera' },
  { source: 'photos', title: 'Choose photos', icon: 'image' },
  { source: 'files', title: 'Choose files', icon: 'folder' },
];

interface AttachmentSourceSheetProps {
  /** The source whose permission was just denied. The sheet says so and offers the others. */
  deniedSource?: AttachmentSource;
  onSelect: (source: AttachmentSource) => void;
  onClose: () => void;
}

export function AttachmentSourceSheet({ deniedSource, onSelect, onClose }: AttachmentSourceSheetProps): ReactElement {
  const application = useApplication();
  const settingsAction = useAsyncAction(() => {
    onClose();
    return openSystemSettings(application);
  }, SYSTEM_SETTINGS_ERROR);
  return (
    <Sheet title="Attach a scan" onClose={onClose}>
      {deniedSource && (
        <Notice
          tone="warning"
          title={deniedSource === 'camera' ? 'Camera access is off' : 'Photo access is off'}
          message="Allow it for Daymark, or attach another way."
          actions={[{ label: 'Open phone settings', onPress: () => void settingsAction.run() }]}
        />
      )}
      <View>
        {SOURCE_ROWS.filter(({ source }) => source !== deniedSource).map(({ source, title, icon }) => (
          <ListRow key={source} title={title} icon={icon} onPress={() => onSelect(source)} />
        ))}
      </View>
      <Text variant="caption" color="textTertiary">
        JPEG, PNG, HEIC or PDF, up to {formatByteCount(MAX_ATTACHMENT_SIZE_BYTES)} each. A copy is kept on this phone
        only.
      </Text>
    </Sheet>
  );
}
