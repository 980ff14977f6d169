import { useReference } from '../../api/reference';
import { IconButton } from '../../components';
import { Share2 } from '../../components/icons';
import { useLocale } from '../../i18n';
import { useDevice } from '../../utils/device';

/** Passes a need on, as a line of text and a link to its public page. */
export function ShareButton({ text, path }: { text: string; path: string }) {
  const { t } = useLocale();
  const { share } = useDevice();
  const { pageUrl } = useReference();
  return (
    <IconButton
      icon={Share2}
      label={t('common.share')}
      onPress={() => share(`${text}\n${pageUrl(path)}`)}
    />
  );
}
