/** A user's paragraph whose web links open. */
import type { ReactNode } from 'react';
import { Linking, StyleSheet, Text, type GestureResponderEvent } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { UserText, type AppTextProps } from '../../ui';
import { splitLinks } from './text-links';

function TextLink({ text, url }: { text: string; url: string }): ReactNode {
  const openLink = useAction(() => Linking.openURL(url));

  function handlePress(event: GestureResponderEvent): void {
    // In a browser, following `href` would replace the app's own page.
    event.preventDefault();
    openLink.run();
  }

  // The isolate keeps a trailing slash at the link's end inside a right-to-left paragraph.
  return (
    <>
      {'\u2066'}
      <Text role="link" href={url} onPress={handlePress} style={styles.link}>
        {text}
      </Text>
      {'\u2069'}
    </>
  );
}

export function LinkedText({ text, ...props }: { text: string } & AppTextProps): ReactNode {
  return (
    <UserText isParagraph text={text} {...props}>
      {splitLinks(text).map((segment, index) =>
        segment.url ? <TextLink key={index} text={segment.text} url={segment.url} /> : segment.text
      )}
    </UserText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
