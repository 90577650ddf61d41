import Clipboard from '@react-native-clipboard/clipboard';

export function copyText(text: string): Promise<void> {
  return new Promise(resolve => resolve(Clipboard.setString(text)));
}
