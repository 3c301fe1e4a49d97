import type { Gender } from '@overlap/domain';
import { SeededRandom } from '../seeded-random.ts';

interface NameGroup {
  names: Record<Gender, string[]>;
  /** Inclusive bounds on the portrait's skin tone level, from 0 (lightest) to 7 (darkest). */
  skinToneRange: { min: number; max: number };
}

function splitNames(names: string): string[] {
  return names.split(/\s+/);
}

const NAME_GROUPS: NameGroup[] = [
  {
    names: {
      woman: splitNames(`Hannah Claire Niamh Freya Erin Tess Megan Isla
        Josie Bridget Nora Lucy Caitlin Heather Alice Molly`),
      man: splitNames(`Owen Callum Ben Declan Tom Rhys Graham Miles
        Patrick Ewan Luke Henry Colin Neil Jack Simon`),
      non_binary: splitNames('Rowan Quinn Ellis Wren Robin'),
    },
    skinToneRange: { min: 0, max: 2 },
  },
  {
    names: {
      woman: splitNames(`Ingrid Zofia Annika Katya Maren Milena Sanne Elodie
        Petra Liv Oksana Ilona Greta Tereza Aino Camille`),
      man: splitNames(`Jonas Anders Marek Lukas Piotr Bram Nikolai Emil
        Mathieu Henrik Taras Felix Milan Joris Mikko Andrei`),
      non_binary: splitNames('Sasha Mika Luca Kim Noa'),
    },
    skinToneRange: { min: 0, max: 1 },
  },
  {
    names: {
      woman: splitNames(`Lucía Camila Valentina Inés Marisol Beatriz Ximena Paloma
        Renata Daniela Gabriela Pilar Luana Rocío Catalina Elena`),
      man: splitNames(`Mateo Diego Rafael Joaquín Thiago Andrés Emilio Santiago
        João Nicolás Javier Bruno Esteban Caio Ramón Tomás`),
      non_binary: splitNames('Cruz Ariel Dani Sol Alex'),
    },
    skinToneRange: { min: 1, max: 5 },
  },
  {
    names: {
      woman: splitNames(`Priya Ananya Meera Farah Kavya Nisha Ishani Simran
        Divya Sana Tara Anjali Nadia Radhika Zoya Leela`),
      man: splitNames(`Arjun Rohan Imran Nikhil Dev Kabir Sanjay Vikram
        Zain Anand Ravi Farhan Pranav Aditya Nuwan Bilal`),
      non_binary: splitNames('Kiran Arya Jas Noor Shashi'),
    },
    skinToneRange: { min: 3, max: 5 },
  },
  {
    names: {
      woman: splitNames(`Mei Yuna Hana Linh Aiko Jiwoo Xinyi Naomi
        Thuy Mina Sakura Lian Malee Soojin Emi Dewi`),
      man: splitNames(`Kenji Minho Wei Daniel Haruto Bao Jun Takumi
        Minh Jae Hao Arun Kevin Sora Paolo Budi`),
      non_binary: splitNames('Ren Yuki An Kai Haru'),
    },
    skinToneRange: { min: 1, max: 3 },
  },
  {
    names: {
      woman: splitNames(`Amara Imani Zuri Adaeze Thandi Abena Folake Nia
        Wanjiru Selam Aminata Lerato Chioma Efua Makena Ayo`),
      man: splitNames(`Kwame Chidi Tendai Sipho Emeka Kofi Dawit Tunde
        Ousmane Jabari Femi Thabo Kamau Idris Sekou Yaw`),
      non_binary: splitNames('Tayo Amani Dayo Lesedi Neo'),
    },
    skinToneRange: { min: 5, max: 7 },
  },
  {
    names: {
      woman: splitNames(`Leila Yasmin Dalia Shirin Elif Rania Tamar Mariam
        Defne Salma Noura Yael Parisa Eleni Chiara Anahit`),
      man: splitNames(`Omar Karim Emre Darius Sami Tariq Eitan Youssef
        Navid Can Rami Nikos Marco Aram Hassan Ilan`),
      non_binary: splitNames('Deniz Tal Nour Shai Evren'),
    },
    skinToneRange: { min: 1, max: 4 },
  },
  {
    names: {
      woman: splitNames(`Simone Jasmine Monique Aaliyah Renée Kiara Danielle Tiana
        Joy Celeste Naya Gabrielle Dominique Leilani Sade Maya`),
      man: splitNames(`Marcus Andre Malik Isaiah Desmond Julian Xavier Terrence
        Elijah Calvin Jerome Darnell Nate Tavita Curtis Theo`),
      non_binary: splitNames('Jordan Sage Remy Marley Devon'),
    },
    skinToneRange: { min: 4, max: 7 },
  },
];

/** Depends on `seed` alone, so that a profile and its portrait use the same group. */
export function getNameGroup(seed: number): NameGroup {
  // With `seed` itself, the group would correlate with each caller's first random value.
  return new SeededRandom(~seed).pickItem(NAME_GROUPS);
}
