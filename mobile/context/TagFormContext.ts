import { createContext, use } from 'react';
import type { TagForm } from '@/hooks/useGuardedTagForm';

/** Each field reads the form for itself, so that a change does not redraw the frames around it. */
export const TagFormContext = createContext<TagForm | null>(null);

export const useOpenForm = (): TagForm => use(TagFormContext)!;
