export { generateDemoProfile, type DemoProfile } from './generate-demo-profile.ts';
export { renderDemoPortrait } from './portrait/render-demo-portrait.ts';
