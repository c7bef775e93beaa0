import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectResource } from '../store/resources/selectors';
import useResourceData from './useResourceData';

/** Returns `describeData(response)`, or a word on why the resource has no response yet. */
export default function useResourceSummary(resourceName, describeData) {
  const { t } = useTranslation();
  const data = useResourceData(resourceName);
  const hasFailed = useSelector((state) => selectResource(state, resourceName).hasFailed);
  if (data) return describeData(data);
  return t(hasFailed ? 'conditions.unavailable' : 'conditions.loading');
}
