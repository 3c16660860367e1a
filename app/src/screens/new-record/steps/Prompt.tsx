import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Picture } from '../../../pictures/Picture';
import { SMALL_PICTURE_SIZE } from '../../../records/AnswerRow';
import { Column, Row } from '../../../ui/layout';
import { Heading } from '../../../ui/Text';
import { useIsCompact, useTextScale } from '../../../ui/text-scale';
import { sizes, typography, type TextVariant } from '../../../ui/theme';
import { OnActive } from './OnActive';

/** About three lines on a phone, which is the room above the keypad. */
const MAX_LARGE_PROMPT_LENGTH = 52;
const ASCENDING_VARIANTS = ['label', 'strong', 'heading'] as const;

export interface PromptContent {
  picture: string;
  text: string;
}

/** A step's picture and question. `children` go at the end of its row, or below the picture. */
export function Prompt({ picture, text, children }: PromptContent & { children?: ReactNode }) {
  const isCompact = useIsCompact();
  const textScale = useTextScale();
  const variant = text.length > MAX_LARGE_PROMPT_LENGTH ? 'strong' : 'prompt';
  return (
    <Row gap={isCompact ? 'sm' : 'md'}>
      <Column gap="xs" align="center">
        <Picture name={picture} size={isCompact ? SMALL_PICTURE_SIZE : sizes.picture} />
        {isCompact && children}
      </Column>
      <Column fill>
        <Heading
          variant={isCompact ? getCompactVariant(variant, textScale) : variant}
          aria-level={2}
          testID="prompt"
        >
          {text}
        </Heading>
      </Column>
      {!isCompact && children}
      <OnActive action={() => AccessibilityInfo.announceForAccessibility(text)} />
    </Row>
  );
}

/** Returns the smallest variant that, at `textScale`, is at least the nominal size of `variant`. */
function getCompactVariant(variant: TextVariant, textScale: number): TextVariant {
  const minFontSize = typography[variant].fontSize / textScale;
  return ASCENDING_VARIANTS.find((name) => typography[name].fontSize >= minFontSize) ?? variant;
}
