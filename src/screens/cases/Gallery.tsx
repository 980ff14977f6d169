import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { apiUrl } from '../../api/client';
import { Column, Row, Tappable } from '../../components';
import { useLocale } from '../../i18n';
import { TOUCH_TARGET, colors, radius } from '../../theme';

const atListSize = (url: string) =>
  url.includes('size=list')
    ? url
    : url.replace(/\?|$/, query => (query ? '?size=list&' : '?size=list'));

/** One photo shown whole, with the others as thumbnails. Only the chosen one loads at full size. */
export function Gallery({ urls }: { urls: string[] }) {
  const { t } = useLocale();
  const [tapped, setTapped] = useState(0);
  const chosen = tapped < urls.length ? tapped : 0;
  if (!urls.length) {
    return null;
  }
  const small = { uri: apiUrl(atListSize(urls[chosen])) };

  return (
    <Column gap="sm">
      <View
        key={chosen}
        accessible
        role="img"
        aria-label={t('photos.numbered', { number: chosen + 1 })}
        style={styles.stage}
      >
        <Image
          aria-hidden
          source={small}
          blurRadius={16}
          style={StyleSheet.absoluteFill}
        />
        <Image
          aria-hidden
          source={small}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
        <Image
          aria-hidden
          source={{ uri: apiUrl(urls[chosen]) }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      </View>
      {urls.length > 1 && (
        <Row wrap role="radiogroup" aria-label={t('photos.title')}>
          {urls.map((url, at) => (
            <Tappable
              key={at}
              role="radio"
              aria-checked={at === chosen}
              aria-label={t('photos.numbered', { number: at + 1 })}
              onPress={() => setTapped(at)}
              style={[styles.frame, at === chosen && styles.chosen]}
            >
              <Image
                aria-hidden
                source={{ uri: apiUrl(atListSize(url)) }}
                style={styles.thumbnail}
              />
            </Tappable>
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  stage: {
    aspectRatio: 1.6,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.brandTint,
  },
  frame: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.card,
  },
  chosen: { borderColor: colors.brand },
  thumbnail: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.button,
    backgroundColor: colors.brandTint,
  },
});
