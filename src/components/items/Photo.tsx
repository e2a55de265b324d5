import {useEffect, useState} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type ImageProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useIsOffline} from '../../stores/connection';
import {themedStyles} from '../../theme';
import {Icon} from '../Icon';

interface Props extends Pick<ImageProps, 'resizeMode'> {
  url: string | null;
  style: StyleProp<ViewStyle>;
}

/** A seller's photo, or a quiet icon where there is none or it will not load. */
export const Photo = ({url, style, resizeMode}: Props) => {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const offline = useIsOffline();

  // A photo that failed while offline is requested again on reconnect.
  useEffect(() => {
    if (!offline) {
      setFailedUrl(null);
    }
  }, [offline]);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {url && url !== failedUrl ? (
        <Image
          source={{uri: url}}
          resizeMode={resizeMode}
          // Android otherwise decodes a remote photo at full size, even for a thumbnail.
          resizeMethod="resize"
          onError={() => setFailedUrl(url)}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" size={32} color="outline" />
      )}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
}));
