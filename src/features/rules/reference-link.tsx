import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useApplication } from '../../application/application';
import { openReference } from '../../application/rules/open-reference';
import type { RuleInstance } from '../../domain/rules/rule-instance';
import { getRuleTemplate } from '../../domain/rules/rule-templates';
import { Button } from '../../shared/components/button';
import { useAsyncAction } from '../../shared/hooks/use-async-action';
import { useFeedback } from '../../shared/overlays/feedback';
import { spacing } from '../../shared/theme/metrics';

const OPEN_ERROR = { title: 'Couldn’t open the page', message: 'Check that your phone has a browser, then try again.' };

/** Renders nothing for a rule without an official source. */
export function ReferenceLink({ rule }: { rule: RuleInstance }): ReactElement | null {
  const application = useApplication();
  const { showDialog } = useFeedback();
  const openLink = useAsyncAction(async (url: string) => {
    const isConfirmed = await showDialog({
      title: 'Open in your browser?',
      message: `You’ll leave Daymark for ${url.split('/')[2]}. Nothing from your journal is sent.`,
      icon: 'externalLink',
      actions: [{ label: 'Open in browser', value: true }],
    });
    if (isConfirmed) await openReference(application, url);
  }, OPEN_ERROR);

  const { reference } = getRuleTemplate(rule);
  if (!reference) return null;
  return (
    <Button
      variant="link"
      label={reference.label}
      trailingIcon="externalLink"
      onPress={() => void openLink.run(reference.url)}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', maxWidth: '100%', paddingVertical: spacing.sm } });
