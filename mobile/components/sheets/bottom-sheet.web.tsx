import { fetchedLater } from '@/components/later/fetched-later.web';
import { Spinner } from '@/components/later/Spinner';

// With what it needs, the library is a quarter of the app, and no first screen has a sheet.
const library = fetchedLater(() => import('./sheet-library'));

export const BottomSheet = library('BottomSheet', Spinner);
export const BottomSheetScrollView = library('BottomSheetScrollView', Spinner);
