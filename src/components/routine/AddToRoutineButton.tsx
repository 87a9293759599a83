import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState } from 'react';

import { productReferenceSchema } from '@/api/recordSchemas';
import type { ProductReference } from '@/api/schema';
import { useMemberAction } from '@/components/account/useMemberAction';
import { Button } from '@/components/ui/Button';
import { routinesCopy } from '@/copy/routines';

import { AddToRoutineSheet } from './AddToRoutineSheet';

export function AddToRoutineButton({ product }: { product: ProductReference }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const openSheet = useMemberAction('routine', () => setIsSheetVisible(true));

  return (
    <>
      <Button icon={PlusIcon} label={routinesCopy.addProduct.title} onPress={openSheet} />
      {isSheetVisible && (
        <AddToRoutineSheet
          // Parsing drops the label of a full product, which a route parameter should not carry.
          product={productReferenceSchema.parse(product)}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
