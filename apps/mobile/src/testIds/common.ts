export const commonIds = {
  back: "page.back",
  retry: "page.retry",
  closeSheet: "sheet.close",
  notice: "notice",
  noticeOffer: "notice.offer",
  alert: "alert.card",
  alertOffer: "alert.offer",
  alertDismiss: "alert.dismiss",
  tab: (name: string) => `tab.${name}`,
};
