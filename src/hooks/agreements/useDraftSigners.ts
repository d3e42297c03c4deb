import type { SignerIdentity } from '@worksprig/core/agreements';
import { getContactName, type Contact } from '@worksprig/core/contacts';
import { useFormikContext } from 'formik';
import { generateId } from '../../api/generateId';
import type { DraftSigner, DraftValues } from './useDraftForm';

export const BLANK_IDENTITY: SignerIdentity = { name: '', email: '' };

export function getContactIdentity(contact: Contact): SignerIdentity {
  return { name: getContactName(contact), email: contact.email };
}

export function numberSigners(
  signers: Omit<DraftSigner, 'order'>[],
): DraftSigner[] {
  return signers.map((signer, index) => ({ ...signer, order: index + 1 }));
}

/** A named person takes the first blank signer's place, such as a template's open role. */
export function insertSigner(
  signers: DraftSigner[],
  identity: SignerIdentity,
): DraftSigner[] {
  const blankSigner = identity.email
    ? signers.find(({ name, email }) => !name && !email)
    : undefined;
  return blankSigner
    ? signers.map(signer =>
        signer === blankSigner ? { ...signer, ...identity } : signer,
      )
    : numberSigners([...signers, { ...identity, id: generateId() }]);
}

export function useDraftSigners() {
  const { values, setValues } = useFormikContext<DraftValues>();
  const { signers, fields } = values;

  function setSigners(newSigners: DraftSigner[]) {
    setValues({
      ...values,
      signers: numberSigners(newSigners),
      fields: fields.filter(field =>
        newSigners.some(signer => signer.id === field.signerId),
      ),
    });
  }

  return {
    signers,
    addSigner: (identity: SignerIdentity) =>
      setSigners(insertSigner(signers, identity)),
    updateSigner: (signer: DraftSigner, identity: SignerIdentity) =>
      setSigners(
        signers.map(other =>
          other === signer ? { ...signer, ...identity } : other,
        ),
      ),
    removeSigner: (signer: DraftSigner) =>
      setSigners(signers.filter(other => other !== signer)),
    countFields: (signer: DraftSigner) =>
      fields.filter(field => field.signerId === signer.id).length,
    moveSigner(signer: DraftSigner, newIndex: number) {
      const otherSigners = signers.filter(other => other !== signer);
      setSigners([
        ...otherSigners.slice(0, newIndex),
        signer,
        ...otherSigners.slice(newIndex),
      ]);
    },
  };
}
