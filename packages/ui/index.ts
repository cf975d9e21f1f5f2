export { Caption } from './content/Caption';
export { Figure, FigureRow, type LabelledFigure } from './content/Figure';
export { Icon, type IconSource } from './content/Icon';
export { Notice } from './content/Notice';
export { ProgressBar } from './content/ProgressBar';
export { Tag } from './content/Tag';
export { TallyMark } from './content/TallyMark';
export { Text } from './content/Text';
export { Button } from './controls/Button';
export { IconButton } from './controls/IconButton';
export { PressTarget } from './controls/PressTarget';
export { QuietButton } from './controls/QuietButton';
export { SegmentedPicker } from './controls/SegmentedPicker';
export { ToggleChip } from './controls/ToggleChip';
export { FieldError } from './forms/FieldError';
export { NumberInput } from './forms/NumberInput';
export { SpinButton } from './forms/SpinButton';
export { SearchBox } from './forms/SearchBox';
export { TextField } from './forms/TextField';
export { Card } from './layout/Card';
export { FittedScrollView } from './layout/FittedScrollView';
export { Page, PageContent, PageFooter, useIsKeyboardVisible } from './layout/Page';
export { Panel } from './layout/Panel';
export { Section } from './layout/Section';
export { TitleBar, type TitleBarProps } from './layout/TitleBar';
export { Row } from './lists/Row';
export { RowGroup, RowGroupItem } from './lists/RowGroup';
export { SortableList } from './lists/SortableList';
export { SwipeableRow } from './lists/SwipeableRow';
export { ToggleRow } from './lists/ToggleRow';
export { VirtualList } from './lists/VirtualList';
export { Dialog, type DialogProps } from './overlays/Dialog';
export {
  DIALOG_TITLE_ID,
  DialogHost,
  useDialog,
  useDialogBackHandler,
} from './overlays/DialogHost';
export { dismissAllToasts, dismissEarlierToast, showToast, ToastHost } from './overlays/toast';
export { DarkScope, useColor } from './theme/colors';
export { FONT_ASSETS } from './theme/fonts';
export { UiProvider } from './UiProvider';
