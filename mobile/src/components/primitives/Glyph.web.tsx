import fontUrl from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type * as Phone from './Glyph';

// The library's component renders every icon a second time, once it has polled for this font.
document.fonts.add(new FontFace('ionicons', `url(${fontUrl})`, { display: 'block' }));

export const Glyph: typeof Phone.Glyph = ({ name, size, colour }) => (
  <span aria-hidden className="glyph" style={{ fontSize: size, color: colour }}>
    {String.fromCodePoint(glyphs[name])}
  </span>
);
