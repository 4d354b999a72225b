export {CustomerPicker} from './CustomerPicker.tsx';
export {ExemptionField} from './ExemptionField.tsx';
export {FamilyRow} from './FamilyRow.tsx';
export {ProductPicker} from './ProductPicker.tsx';
export {ScannerDialog} from './ScannerDialog.tsx';
