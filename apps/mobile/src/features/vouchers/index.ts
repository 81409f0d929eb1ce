export { VoucherButton } from "./voucher-button";
