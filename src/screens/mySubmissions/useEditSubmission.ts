import { useNavigation } from '@react-navigation/native';

import type { Submission } from '@/api/schema';

/** Returns a function that opens a submission in the form of its kind. */
export function useEditSubmission() {
  const { navigate } = useNavigation();
  return function editSubmission({ id, kind, product }: Submission) {
    if (kind === 'product') navigate('SubmitProduct', { submissionId: id });
    else navigate('LabelCorrection', { productId: product.id });
  };
}
