import { upsert } from '@/domain/changes/lists';
import type { Review } from '@/domain/records';
import { changeRecords } from '../recordsStore';

export const saveReview = (review: Review) =>
  changeRecords((records) => ({ ...records, reviews: upsert(records.reviews, review) }));
