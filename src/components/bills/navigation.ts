import { router } from 'expo-router';

export type BillEditorParams = {
  id?: string;
  /** Prefills the editor from a saved bill or EOB. */
  documentId?: string;
  /** Closes after Save instead of opening the new bill. */
  after?: 'back';
};

export type LineItemEditorParams = { billId: string; id?: string };

export function openBill(id: string): void {
  router.push(`/bills/${id}`);
}

export function openBillEditor(params: BillEditorParams = {}): void {
  router.push({ pathname: '/bill-editor', params });
}

export function openLineItemEditor(params: LineItemEditorParams): void {
  router.push({ pathname: '/line-item-editor', params });
}
