import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import icons from './icons.json';

test('each icon has its code in the Ionicons font', () => expect(glyphs).toMatchObject(icons));
