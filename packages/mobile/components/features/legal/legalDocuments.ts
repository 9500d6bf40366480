import { router } from 'expo-router';

export const LEGAL_DOCUMENT_IDS = ['terms', 'privacy', 'credits'] as const;
export type LegalDocumentId = (typeof LEGAL_DOCUMENT_IDS)[number];

export function openLegalDocument(documentId: LegalDocumentId): void {
  router.navigate({ pathname: '/legal/[document]', params: { document: documentId } });
}
