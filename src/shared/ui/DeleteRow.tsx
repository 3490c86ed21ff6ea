import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Card } from './Card';
import { ListRow } from './ListRow';

type DeleteRowProps = { label: string; onPress: () => void };

export const DeleteRow = ({ label, onPress }: DeleteRowProps): ReactNode => (
  <ListRow
    icon={Trash}
    title={label}
    titleColor="danger"
    trailing={null}
    onPress={onPress}
  />
);

export const DeleteCard = (props: DeleteRowProps): ReactNode => (
  <Card unpadded>
    <DeleteRow {...props} />
  </Card>
);
