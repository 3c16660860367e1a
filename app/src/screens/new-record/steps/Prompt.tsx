import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Picture } from '../../../pictures/Picture';
import { Column, Row } from '../../../ui/layout';
import { Heading } from '../../../ui/Text';
import { useIsCompact } from '../use-is-compact';

/** About three lines on a phone. More would push the keypad's last row out of view. */
const MAX_LARGE_PROMPT_LENGTH = 52;

export interface PromptContent {
  picture: string;
  text: string;
}

/** A step's picture and question. `children` go at the end of its row. */
export function Prompt({ picture, text, children }: PromptContent & { children?: ReactNode }) {
  const isCompact = useIsCompact();
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  const heading = (
    <Heading
      variant={text.length > MAX_LARGE_PROMPT_LENGTH ? 'strong' : 'prompt'}
      aria-level={2}
      testID="prompt"
    >
      {text}
    </Heading>
  );
  return (
    <Column gap="xs">
      <Row>
        <Picture name={picture} />
        <Column fill>{!isCompact && heading}</Column>
        {children}
      </Row>
      {isCompact && heading}
    </Column>
  );
}
