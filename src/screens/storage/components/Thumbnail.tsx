import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/Glyph';
import { useServices } from '@/state/hooks';

interface ThumbnailProps {
  assetId: string;
  sidePx: number;
  fit: 'cover' | 'contain';
}

export function Thumbnail({ assetId, sidePx, fit }: ThumbnailProps) {
  const { media } = useServices();
  const [loaded, setLoaded] = useState<{ assetId: string; uri: string | null } | null>(null);

  useEffect(() => {
    let isWanted = true;
    const show = (uri: string | null) => isWanted && setLoaded({ assetId, uri });
    media.previewUri(assetId, sidePx).then(show, () => show(null));
    return () => void (isWanted = false);
  }, [media, assetId, sidePx]);

  // One photo must never be shown in place of another, even for a moment.
  const uri = loaded?.assetId === assetId ? loaded.uri : undefined;
  return (
    <View className="flex-1 items-center justify-center bg-default">
      {uri === null && <Glyph icon={ImageOff} color="muted" size={28} />}
      {uri ? <Image source={{ uri }} resizeMode={fit} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}
