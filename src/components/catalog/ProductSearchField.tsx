import { INPUT_LIMITS } from '@/api/limits';
import { SearchField } from '@/components/ui/SearchField';
import { searchCopy } from '@/copy/search';

interface ProductSearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function ProductSearchField(props: ProductSearchFieldProps) {
  return (
    <SearchField
      {...props}
      aria-label={searchCopy.fieldLabel}
      placeholder={searchCopy.placeholder}
      maxLength={INPUT_LIMITS.search_products.q.maxLength}
    />
  );
}
