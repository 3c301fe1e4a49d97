export const VERIFICATION_POSES = [
  'thumbs_up',
  'peace_sign',
  'open_palm',
  'three_fingers',
  'point_up',
  'touch_nose',
  'touch_ear',
  'cover_eye',
  'hand_on_head',
  'hand_on_cheek',
  'fist_under_chin',
  'hand_on_shoulder',
] as const;
export type VerificationPose = (typeof VERIFICATION_POSES)[number];

/** Each pose needs one hand, on either side: the other holds the phone, which may mirror. */
export const POSE_INSTRUCTIONS: Record<VerificationPose, string> = {
  thumbs_up: 'Give a thumbs-up beside your face',
  peace_sign: 'Make a peace sign beside your face',
  open_palm: 'Hold an open palm beside your face',
  three_fingers: 'Hold up three fingers',
  point_up: 'Point one finger straight up',
  touch_nose: 'Touch your nose with one finger',
  touch_ear: 'Touch one of your ears',
  cover_eye: 'Cover one eye with your hand',
  hand_on_head: 'Rest a hand on top of your head',
  hand_on_cheek: 'Lay a hand flat on your cheek',
  fist_under_chin: 'Rest your chin on your fist',
  hand_on_shoulder: 'Put a hand on your opposite shoulder',
};
