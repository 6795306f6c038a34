import { memo, useId } from 'react';
import { SvgXml } from 'react-native-svg';

const ArtworkLayer = ({ viewBox, svg }) => {
  // SVG ids can be shared by a whole document, so each instance has its own gradient ids.
  const idPrefix = useId().replace(/\W/g, '');
  const markup = svg.replace(/( id="|url\(#)/g, `$1${idPrefix}`);
  return (
    <SvgXml
      xml={`<svg viewBox="${viewBox}" preserveAspectRatio="none">${markup}</svg>`}
      width="100%"
      height="100%"
    />
  );
};

export default memo(ArtworkLayer);
