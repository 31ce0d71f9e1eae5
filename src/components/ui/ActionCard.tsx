import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import type { Tone } from '@/theme';
import { Card } from './Card';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface ActionCardProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  badge?: ReactNode;
  body: string;
  /** The buttons. */
  children: ReactNode;
}

/** A card that describes one action, above its buttons. */
export function ActionCard({ icon, tone, title, badge, body, children }: ActionCardProps) {
  return (
    <Card>
      <Column gap="md">
        <Row gap="md">
          <IconTile icon={icon} tone={tone} />
          <Column isFlexible gap="xs">
            <Text role="heading" variant="cardTitle">
              {title}
            </Text>
            {badge && <Row>{badge}</Row>}
          </Column>
        </Row>
        <Text variant="small" color="textSecondary">
          {body}
        </Text>
        {children}
      </Column>
    </Card>
  );
}
