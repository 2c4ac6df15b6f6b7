import { useLookup } from '@/components/lookup/lookup-context';
import { Text } from '@/components/ui/text';
import { FONTS } from '@/constants/theme';
import { parseTokens, type AnnotatedText } from '@/domain/content/annotated-text';

/** English prose whose Chinese words can be tapped to look them up. */
export function ExplanationText({ text }: { text: AnnotatedText }) {
  const lookUp = useLookup();
  return (
    <Text>
      {parseTokens(text).map((token, index) =>
        token.entryId === undefined ? (
          token.text
        ) : (
          <Text key={index} color="primary" style={{ fontFamily: FONTS.chinese }} onPress={() => lookUp(token)}>
            {token.text}
          </Text>
        ),
      )}
    </Text>
  );
}
