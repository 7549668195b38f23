import { Fragment } from 'react';

import { Card, Header, Screen, ScrollBody, SectionTitle, Text } from '@/components/ui';

import { PRIVACY_POLICY, TERMS_OF_USE, type LegalDocument } from './legalDocuments';

function LegalScreen({ title, summary, sections }: LegalDocument) {
  return (
    <Screen>
      <Header title={title} />
      <ScrollBody>
        <Card>
          <Text variant="readingStrong">{summary}</Text>
        </Card>
        {sections.map(({ heading, body }) => (
          <Fragment key={heading}>
            <SectionTitle>{heading}</SectionTitle>
            <Text variant="reading">{body}</Text>
          </Fragment>
        ))}
      </ScrollBody>
    </Screen>
  );
}

export function PrivacyScreen() {
  return <LegalScreen {...PRIVACY_POLICY} />;
}

export function TermsScreen() {
  return <LegalScreen {...TERMS_OF_USE} />;
}
