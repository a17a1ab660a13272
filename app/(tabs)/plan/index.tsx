export { SectionScrollView as default } from "@/components/shell/section-layout";
