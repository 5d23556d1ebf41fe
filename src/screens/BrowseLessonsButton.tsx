import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';

/** The action of a screen that is empty until the learner saves a word. */
export function BrowseLessonsButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      label="Browse lessons"
      onPress={() => navigation.navigate('Tabs', { screen: 'Lessons' }, { pop: true })}
    />
  );
}
