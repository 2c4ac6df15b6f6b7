import { useLookup } from '@/components/lookup/lookup-context';
import { Text } from '@/components/ui/text';
import { FONTS } from '@/constants/theme';
import { getPlainText, parseTokens, type AnnotatedText } from '@/domain/content/annotated-text';
import { bindHanzi } from '@/domain/text/bind-hanzi';

/** English prose whose Chinese words can be tapped to look them up. */
export function ExplanationText({ text }: { text: AnnotatedText }) {
  const lookUp = useLookup();
  return (
    <Text aria-label={getPlainText(text)}>
      {parseTokens(text).map((token, index) =>
        token.entryId === undefined ? (
          token.text
        ) : (
          <Text key={index} color="primary" style={{ fontFamily: FONTS.chinese }} onPress={() => lookUp(token)}>
            {bindHanzi(token.text)}
          </Text>
        ),
      )}
    </Text>
  );
}
